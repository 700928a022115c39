import { TestSocket, TestUser, type ApiClient } from '@glomera/backend/test';
import { API_ERRORS, type Route } from '@glomera/shared';
import type { SampleCall } from './sample-calls';
import type { Scene } from './scene';

type Target = SampleCall['target'];
export type Input = ReturnType<SampleCall['input']>;

export function nameOf(target: Target) {
  return typeof target === 'string' ? target : `${target.method} ${target.path}`;
}

export function inputOf({ target, input }: SampleCall, scene: Scene): Input {
  const given = input(scene);
  const known = { ...scene.params, ...given.params };
  const names = nameOf(target).match(/(?<=:)\w+/g) ?? [];
  return { ...given, params: Object.fromEntries(names.map((name) => [name, known[name]])) };
}

/** Makes calls by REST or on a socket, and gives the outcome of either in HTTP's terms. */
export class Caller {
  socket?: TestSocket;

  constructor(readonly client: ApiClient) {}

  make(sample: SampleCall, scene: Scene) {
    return this.send(sample.target, inputOf(sample, scene));
  }

  /** A body of bytes is sent as it is. */
  send(target: Target, input: Input) {
    const body = Buffer.isBuffer(input.body) ? input.body : JSON.stringify(input.body);
    return typeof target === 'string' ? this.emit(target, body) : this.request(target, input, body);
  }

  async connect() {
    const { client, socket } = this;
    if (socket && client instanceof TestUser) return socket;
    this.socket = await (client instanceof TestUser
      ? client.socket()
      : TestSocket.open(client.url));
    return this.socket;
  }

  private async request(route: Route, { params = {}, query = {} }: Input, body) {
    const search = Object.entries(query)
      .flatMap(([name, value = []]) =>
        [value].flat().map((each) => `${name}=${encodeURIComponent(each)}`),
      )
      .join('&');
    const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
    const response = await this.client.fetch(`${path}?${search}`, {
      method: route.method,
      headers: route.body && { 'content-type': 'application/json' },
      body,
    });
    return { status: response.status, text: await response.text() };
  }

  private async emit(event: string, data = 'null') {
    const socket = await this.connect();
    socket.raw.send(`{"event":"${event}","data":${data}}`);
    const reply = await socket.next('reply');
    const status = reply.success ? 200 : API_ERRORS[reply.error.code][0];
    return { status, text: JSON.stringify(reply) };
  }
}
