import type { Grammar } from './Grammar';

/** One end of a leg. `T` is its time, `P` its place, `D` its date and `N` a note. */
const ENDPOINT_LAYOUTS = [
  'T;P',
  'P;T',
  'T P\nN',
  'T\tP\nD\tN',
  'T\tP\tN\nN',
  'P\nN\nT',
  'T\nD\nP\nN',
  'D;T;P;N',
  'P;D;T',
  'P;T;D',
  'P\nN\nD T',
  'T;P;D',
  'D;P;T',
  'N;P;T',
];

function writeEndpoint(layout: string, end: 'start' | 'end', date: string): string {
  const parts: Record<string, string> = {
    T: `{${end}Time}`,
    P: end === 'start' ? '{kindOrigin}' : '{kindDestination}',
    D: date,
    N: '{legText}',
  };
  return layout.replace(/[TPDN]/g, part => parts[part] ?? '');
}

/** Legs without labels, whose two ends are printed alike, with any other text around them. */
export const FREE_LEG_RULES: Grammar = {
  legText: '{words}|{words}|{city}, {word}|{kindExtra}|{words}={words}|{anyAddress}',
  legFiller: '||{legText}|{duration}|{legText}\n{legText}|{Duration}={duration}\n{legText}',
  freeLeg: ENDPOINT_LAYOUTS.flatMap(layout => {
    const heading = layout.includes('D') ? '' : '{startDate}\n';
    const start = writeEndpoint(layout, 'start', '{startDate}');
    const end = writeEndpoint(layout, 'end', '{endDate?}');
    return [
      `${heading}{service}\n${start}\n{legFiller}\n${end}`,
      `${heading}${start}\n{service}\n{legFiller}\n${end}`,
      `${heading}${start}\n{legFiller}\n${end};{service}`,
    ];
  }).join('|'),
};
