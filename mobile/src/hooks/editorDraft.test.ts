import { rebaseDraft } from './editorDraft';

const opened = { base: { id: 'a', versionId: '1' }, openedValues: { title: 'Inn', files: [] } };
const latest = {
  base: { id: 'a', versionId: '2' },
  openedValues: { title: 'Inn', files: ['pdf'] },
};

test('a draft shows what changed in its record meanwhile', () => {
  expect(rebaseDraft({ ...opened, values: { title: 'Typed', files: [] } }, latest)).toEqual({
    ...latest,
    values: { title: 'Typed', files: ['pdf'] },
  });
});

test('a draft that changed the same field keeps its base, so that saving merges the two', () => {
  const draft = { ...opened, values: { title: 'Inn', files: ['photo'] } };
  expect(rebaseDraft(draft, latest)).toEqual(draft);
});

test('a draft of release 1.0.0 takes a base only if that is the version which it opened', () => {
  const draft = { base: opened.base, values: { title: 'Typed', files: [] } };
  expect(rebaseDraft(draft, opened)).toEqual({ ...opened, values: draft.values });
  expect(rebaseDraft(draft, latest)).toEqual(draft);
});

test('the draft of a new record keeps all its values', () => {
  const draft = { base: null, openedValues: { day: 1, title: '' }, values: { day: 1, title: 'A' } };
  const reopened = { base: null, openedValues: { day: 2, title: '' } };
  expect(rebaseDraft(draft, reopened).values).toEqual(draft.values);
});
