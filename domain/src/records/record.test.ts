import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { assignOrder, createOrderedListSchema, idSchema, orderSchema } from './record';

describe('idSchema', () => {
  it('lower-cases a UUID', () => {
    expect(idSchema.parse('ABCDEF00-0000-4000-8000-000000000001')).toBe(
      'abcdef00-0000-4000-8000-000000000001'
    );
  });
});

describe('createOrderedListSchema', () => {
  const listSchema = createOrderedListSchema(z.object({ id: z.string(), order: orderSchema }), 2);

  it('sorts by order', () => {
    const elements = listSchema.parse([
      { id: 'b', order: 7 },
      { id: 'a', order: 2 },
    ]);

    expect(elements.map(({ id }) => id)).toEqual(['a', 'b']);
  });

  it.each([
    [['a', 'a'], 'Each id must be unique'],
    [['a', 'b', 'c'], 'Use at most 2'],
  ])('rejects the ids %j with "%s"', (ids, expectedMessage) => {
    const elements = assignOrder(ids.map((id) => ({ id })));

    expect(listSchema.safeParse(elements).error.issues[0].message).toBe(expectedMessage);
  });

  it('reports a null element as an issue', () => {
    expect(listSchema.safeParse([null]).error.issues).toMatchObject([{ path: [0] }]);
  });
});

describe('assignOrder', () => {
  it('replaces each order with the index', () => {
    expect(assignOrder([{ order: 4 }, { order: 1 }])).toEqual([{ order: 0 }, { order: 1 }]);
  });
});
