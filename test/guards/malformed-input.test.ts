import { useApi } from '@glomera/backend/test';
import { CLIENT_EVENTS, parseRecord, syncRoutes } from '@glomera/shared';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { Caller, inputOf, nameOf, type Input } from './caller';
import { FINAL_CALLS, SAMPLE_CALLS, type SampleCall } from './sample-calls';
import { createScene, type Scene } from './scene';
import { spoil, toJson, waysToSpoil } from './spoil';

const SEED = 7;
const SAMPLED_PER_CALL = 8;
/** These are only hashed or verified, so they may hold any character. */
const SECRETS = /password|accessToken/i;

const api = useApi();
let scene: Scene;

beforeAll(async () => void (scene = await createScene(api)));

const userFor = ({ openTo, target }: SampleCall) =>
  openTo === 'doctor' || target.access === 'doctor' ? scene.doctor : scene.patient;

/** What the schemas make of an input, as text. Null if they refuse it. */
function reading({ target }: SampleCall, input: Input) {
  const schemas = typeof target === 'string' ? { body: CLIENT_EVENTS[target].data } : target;
  const parts = { ...input, body: JSON.parse(toJson(input.body) ?? 'null') };
  const results = Object.entries(parts).flatMap(
    ([name, part]) => schemas[name]?.safeParse(part) ?? [],
  );
  if (target === syncRoutes.push) {
    for (const write of results[0].data?.writes ?? []) {
      results.push(parseRecord(write.record, scene.patient.id));
      delete write.record;
    }
  }
  return results.every(({ success }) => success) ? JSON.stringify(results) : null;
}

/**
 * Every spoiled input meets the schemas, which must not throw. Each new reading that gets past them
 * goes to the server, since it reaches the rules and the SQL. Of the rest, a seeded sample goes.
 */
function worthSending(sample: SampleCall, seed: number) {
  const input = inputOf(sample, scene);
  const ways = waysToSpoil(input);
  const byReading = new Map(ways.map((way) => [reading(sample, spoil(input, way)), way]));
  const length = Math.min(ways.length, SAMPLED_PER_CALL);
  const some = fc.subarray(ways, { minLength: length, maxLength: length });
  return new Set([...fc.sample(some, { seed, numRuns: 1 })[0], ...byReading.values()]);
}

async function sendSpoiled(samples: SampleCall[]) {
  for (const [index, sample] of samples.entries()) {
    const caller = new Caller(userFor(sample));
    for (const way of worthSending(sample, SEED + index)) {
      const input = spoil(inputOf(sample, scene), way);
      const json = Buffer.isBuffer(input.body) ? input.body : toJson(input.body);
      const send = () => caller.send(sample.target, { ...input, body: json && Buffer.from(json) });
      let reply = await send();
      // An attempt limit must not stand in for the check that is being tested.
      if (reply.status === 429) reply = await api.sql('delete from attempts').then(send);

      const place = way.path.join('.');
      const label = `${nameOf(sample.target)} with ${place} = ${toJson(way.value)?.slice(0, 50)}`;
      const isRefused = reply.status >= 400 || reply.text.includes('"outcome":"refused"');
      const isInvalid = (way.isNeverValid && !SECRETS.test(place)) || !reading(sample, input);
      expect.soft(reply.status, label).toBeLessThan(500);
      if (isInvalid) expect.soft(isRefused, label).toBe(true);
    }
  }
}

const loggedFailures = () => api.logs.filter((line) => JSON.parse(line).level >= 50);

test('a body that is not JSON is refused by every route and socket event', async () => {
  const bodies = ['', '{"a":', '\ufeff\0', '{"__proto__":{"role":"doctor"}},', '\xff\xfe'];
  for (const sample of [...SAMPLE_CALLS, ...FINAL_CALLS]) {
    const [caller, input] = [new Caller(userFor(sample)), inputOf(sample, scene)];
    for (const text of input.body && !Buffer.isBuffer(input.body) ? bodies : []) {
      const body = Buffer.from(text, 'latin1');
      const { status } = await caller.send(sample.target, { ...input, body });
      expect.soft(status, nameOf(sample.target)).toBe(400);
    }
  }
});

test('a bad value anywhere is refused, and fails nothing', { timeout: 600_000 }, async () => {
  const isDeletion = ({ target }) => target.method === 'DELETE';
  await sendSpoiled(SAMPLE_CALLS.filter((sample) => !isDeletion(sample)));

  // What was odd but valid is stored by now, and every reader and job must cope with it.
  await api.settle();
  for (const sample of SAMPLE_CALLS.filter(({ target }) => target.method === 'GET')) {
    const { status } = await new Caller(userFor(sample)).make(sample, scene);
    expect.soft(status, nameOf(sample.target)).toBeLessThan(500);
  }

  await sendSpoiled([...SAMPLE_CALLS.filter(isDeletion), ...FINAL_CALLS]);
  expect(loggedFailures()).toEqual([]);
});
