import { getLocalDraftStatus } from './localDraft';

const DRAFT = { phase: 'editing', isSubmitted: false, refusal: null } as const;

test('a refused submit is listed as refused', () => {
  expect(getLocalDraftStatus({ ...DRAFT, refusal: { isSubmit: true } })).toBe('refused');
});

test('a refused autosave is still listed as a draft', () => {
  expect(getLocalDraftStatus({ ...DRAFT, refusal: { isSubmit: false } })).toBe('draft');
});

test('an unsent change to a submitted record is listed as edited', () => {
  expect(getLocalDraftStatus({ ...DRAFT, isSubmitted: true })).toBe('edited');
});
