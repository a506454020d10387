import { z } from 'zod/v3';

import { i18n } from '@/i18n';

import { createFormResolver } from './formResolver';
import { titleSchema } from './richText/contentSchemas';

const schema = z.object({
  title: titleSchema,
  details: z.object({ code: z.string().min(2, 'Too short').regex(/^\d+$/, 'Not a number') }),
});

async function resolveValues(overrides: Partial<z.input<typeof schema>>) {
  const values = { title: 'Plan', details: { code: '12' }, ...overrides };
  return createFormResolver(schema)(values, undefined, { fields: {}, shouldUseNativeValidation: false });
}

test('valid values are returned in their parsed form', async () => {
  expect(await resolveValues({ title: ' Plan ' })).toEqual({
    values: { title: 'Plan', details: { code: '12' } },
    errors: {},
  });
});

test('a nested field gets its first error', async () => {
  const { errors } = await resolveValues({ details: { code: 'x' } });

  expect(errors).toMatchObject({ details: { code: { message: 'Too short' } } });
});

test('a blank title is reported as required', async () => {
  const { errors } = await resolveValues({ title: '  ' });

  expect(errors).toMatchObject({ title: { message: i18n.t('validation.required') } });
});

test('the error of a long title names the limit', async () => {
  const { errors } = await resolveValues({ title: 'a'.repeat(256) });

  expect(errors).toMatchObject({ title: { message: expect.stringContaining('255') } });
});
