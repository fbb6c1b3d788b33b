import type { components, paths } from './schema.gen';

export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

export type Operation<M extends Method, P extends keyof paths> = paths[P][M];

type ContentOf<Message> = Message extends { content: infer Content } ? Content[keyof Content] : void;

export type ResponseBody<Op> = Op extends { responses: infer Responses }
  ? ContentOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export type RequestBody<Op> = Op extends { requestBody: { content: infer Content } }
  ? Content extends { 'application/json': infer Json }
    ? Json
    : FormData
  : undefined;

/** The `path`, `query` and `body` that an operation takes. */
export type RequestInput<Op> = (Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (RequestBody<Op> extends undefined ? { body?: undefined } : { body: RequestBody<Op> });
