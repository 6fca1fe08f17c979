import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useServer } from './support/index.ts';

const server = useServer();

const AWKWARD = [
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    "'; drop table users; --",
    '%',
    '\\',
    '../..',
    '<b>',
    'İ👩‍👩‍👧',
    'x'.repeat(3000),
    '1e999',
  ],
  ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], {}, [null]],
];

/** Values that follow a JSON schema, with now and then an awkward one. `known` are ids and urls that exist. */
function valuesOf(schema, known, components) {
  const of = (part) => valuesOf(part, known, components);
  if (schema.$ref) return of(components.schemas[schema.$ref.split('/').at(-1)]);

  function fitting() {
    const options = schema.anyOf ?? schema.oneOf;
    if (options) return fc.oneof(...options.map(of));
    if (schema.enum ?? schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (schema.type === 'array') return fc.array(of(schema.items ?? {}), { maxLength: 3 });
    if (schema.type === 'boolean') return fc.boolean();
    if (['integer', 'number'].includes(schema.type))
      return fc.integer({ min: Math.ceil(schema.minimum ?? -9), max: Math.floor(schema.maximum ?? 9) });
    if (schema.type === 'object') {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [name, of(field)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    const matching = schema.pattern ? known.filter((value) => new RegExp(schema.pattern).test(value)) : [];
    return matching.length
      ? fc.constantFrom(...matching)
      : fc.oneof(fc.constantFrom(...known), fc.string({ unit: 'binary' }));
  }
  return fc.oneof({ weight: 6, arbitrary: fitting() }, fc.constantFrom(...AWKWARD));
}

function requestsFor(path, { parameters = [], requestBody }, valuesFor) {
  // A valid `wait` would only make the test wait.
  const inUrl = parameters.filter((parameter) => parameter.in !== 'header' && parameter.name !== 'wait');
  const values = fc.record(Object.fromEntries(inUrl.map(({ name, schema }) => [name, valuesFor(schema)])), {
    requiredKeys: inUrl.filter(({ required }) => required).map(({ name }) => name),
  });
  const bodySchema = requestBody?.content['application/json']?.schema;
  return fc
    .tuple(values, bodySchema ? valuesFor(bodySchema) : fc.constant(undefined))
    .map(([values, body]) => {
      const filled = path.replace(/{(\w+)}/g, (_, name) =>
        encodeURIComponent(String(values[name]).toWellFormed()),
      );
      return { url: `${filled}?${new URLSearchParams(values)}`, body };
    });
}

async function memberWithContent() {
  const [member, other] = [await server.signUp(), await server.signUp()];
  const url = await member.upload();
  const item = await member.post('/items', {
    imageUrl: url,
    originalUrl: url,
    category: 'tops',
    color: 'red',
    style: 'casual',
  });
  const made = [
    item,
    await member.post('/outfits', { name: 'Monday', itemIds: [item.body.id] }),
    await member.post('/posts', { gallery: 'style', mediaUrl: url }),
    await member.post('/rooms', { name: 'Fitting' }),
  ];
  expect(made.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  const ids = [...made.map(({ body }) => body.id), member.id, other.id, randomUUID()];
  return { member, known: [...ids, url, member.user.handle, other.user.handle, other.user.referralCode] };
}

it('answers no request made from its OpenAPI document with a server error', async () => {
  const { paths, components } = (await server.anonymous.get('/openapi.json')).body;
  const failures = [];
  let actor;
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const { member, known } = (actor ??= await memberWithContent());
      const requests = requestsFor(path, operation, (schema) => valuesOf(schema, known, components));
      for (const { url, body } of fc.sample(requests, {
        seed: 10,
        numRuns: Number(process.env.FUZZ_RUNS ?? 15),
      })) {
        const { status } = await member[method](url, body);
        // It may have deleted what the next operation needs, or signed out.
        if (status === 204) actor = undefined;
        if (status >= 500) failures.push({ method, url, body, status });
      }
    }
  }
  expect(Object.keys(paths).length).toBeGreaterThan(40);
  expect(failures).toEqual([]);
}, 600_000);
