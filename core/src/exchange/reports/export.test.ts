import { buildFileName } from '../outgoingFiles';
import { renderReportHtml } from './renderReportHtml';
import { renderReportText } from './renderReportText';

function createReport(text) {
  const detail = { label: text, value: text };
  const entry = {
    lead: text,
    title: text,
    caption: text,
    code: detail,
    details: [detail],
    notes: text,
  };
  const table = { columns: [{ heading: text }], rows: [[text]], totalRow: [text] };
  const figures = [{ caption: text, imageUri: text }];
  return {
    title: text,
    subtitle: text,
    footer: text,
    sections: [{ heading: text, caption: text, entries: [entry], table, figures }],
  };
}

test('markup in any text adds no tag or attribute to the page', () => {
  const listTags = html => html.replace(/"[^"]*"/g, '').match(/<[^>]*>/g);
  const markup = '"><script>alert(1)</script><img src=x onerror="alert(1)"></title>';
  expect(listTags(renderReportHtml(createReport(markup), 'en'))).toEqual(
    listTags(renderReportHtml(createReport('plain'), 'en')),
  );
});

test('text indents an entry’s lines and skips the empty ones', () => {
  const entry = {
    lead: '',
    title: 'Hotel',
    caption: '',
    code: { label: 'Code', value: 'A1' },
    details: [],
    notes: 'Door 12\nFloor 3',
  };
  expect(
    renderReportText({
      title: 'Trip',
      subtitle: 'June',
      footer: 'End',
      sections: [{ heading: 'Day 1', entries: [entry] }],
    }),
  ).toBe('Trip\nJune\n\nDAY 1\n• Hotel\n  Code: A1\n  Door 12\n  Floor 3\n\nEnd');
});

test.each([
  ['Hội An & 金沢', 'Hội An & 金沢.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['a:b*c?"d"\r\n100%#', 'a b c d 100.pdf'],
  ['🙂', 'Stopfolio.pdf'],
  ['𠮷'.repeat(120), `${'𠮷'.repeat(60)}.pdf`],
])('names the file of %j', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});
