import type { Readable } from 'node:stream';
import type { Route, RouteReply, RouteRequest } from '@glomera/shared';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  Res,
  type ExecutionContext,
} from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../../domain/access';
import { JsonText } from '../../domain/json-text';
import { successBytes, successJson } from '../envelope';
import { validate } from '../validate';
import { JSON_TYPE } from './failure.filter';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** What `@Input()` gives: the route's validated parts, and the caller unless it is public. */
export type Call<R extends Route> = RouteRequest<R> &
  (R extends { access: 'public' } ? unknown : { caller: Caller });

/** What a JSON handler returns. A file is a `StreamableFile` instead. */
export type Reply<R extends Route> = [RouteReply<R>] extends [null]
  ? Promise<void>
  : Promise<RouteReply<R> | JsonText<RouteReply<R>>>;

/**
 * Sends what the handler returns, in the envelope. Where Nest does the sending, it holds on to the
 * request and its result until a full garbage collection, which multiplies the heap under load.
 */
const SendsEnvelope: MethodDecorator = (target, key, descriptor: PropertyDescriptor) => {
  const handler = descriptor.value as (...inputs: unknown[]) => unknown;
  Res()(target, key, handler.length);
  descriptor.value = async function (this: unknown, ...inputs: unknown[]): Promise<void> {
    const reply = inputs.pop() as FastifyReply;
    const data = await handler.apply(this, inputs);
    void reply
      .type(JSON_TYPE)
      .send(data instanceof JsonText ? successBytes(data) : successJson(data));
  };
};

/** Serves a shared route, which sets the method, path, status, access and input schemas. */
export function Endpoint(route: Route): MethodDecorator {
  return applyDecorators(
    ...(route.reply instanceof z.ZodFile ? [] : [SendsEnvelope]),
    RequestMapping({ method: RequestMethod[route.method], path: route.path }),
    HttpCode(route.status ?? 200),
    RouteConfig({ route }),
  );
}

export function requestOf(context: ExecutionContext): FastifyRequest {
  return context.getArgByIndex(0);
}

export const Input = createParamDecorator((_: unknown, context) => {
  const { routeOptions, caller, params, query, body } = requestOf(context);
  const { route } = routeOptions.config;
  return {
    caller,
    params: route?.params && validate(route.params, params),
    query: route?.query && validate(route.query, query),
    body: route?.body && validate(route.body, body),
  };
});

/** The unread bytes of a body that is not JSON. The handler must enforce its own limit. */
export const Upload = createParamDecorator(
  (_: unknown, context): Readable => requestOf(context).raw,
);

export const ROUTES = Symbol('routes');

/** The list fills as endpoints are registered. */
export function collectRoutes(fastify: FastifyInstance): Route[] {
  const routes: Route[] = [];
  fastify.addHook('onRoute', ({ config }) => {
    if (config?.route) routes.push(config.route);
  });
  return routes;
}
