import type { Readable } from 'node:stream';
import type { Route, RouteReply, RouteRequest } from '@glomera/shared';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  type ExecutionContext,
} from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller } from '../../domain/access';
import type { JsonText } from '../../domain/json-text';
import { validate } from '../validate';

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

/** Serves a shared route, which sets the method, path, status, access and input schemas. */
export function Endpoint(route: Route): MethodDecorator {
  return applyDecorators(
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
