import { parseTimeInput } from './parseTimeInput';

test.each([
  ['0930', ['09:30'], true],
  ['930', ['09:30'], true],
  ['123', ['01:23'], false],
  ['1230', ['12:30'], true],
  ['0005', ['00:05'], true],
  ['21', ['21:00'], false],
  [' 21.15 ', ['21:15'], true],
  ['21h15', ['21:15'], true],
  ['２１：１５', ['21:15'], true],
  ['9:30', ['09:30'], false],
  ['9:30 p.m.', ['21:30'], true],
  ['12 AM', ['00:00'], true],
  ['1215p', ['12:15'], true],
  ['240', ['02:40'], false],
  ['2400', [], false],
  ['0975', [], false],
  ['13pm', [], false],
  ['noon', [], false],
  ['', [], false],
])('reads %j on a 24-hour clock', (text, times, isComplete) => {
  expect(parseTimeInput(text, false)).toEqual({ times, isComplete });
});

test.each([
  ['0930', ['09:30', '21:30'], false],
  ['1230', ['00:30', '12:30'], false],
  ['930p', ['21:30'], true],
  ['2130', ['21:30'], true],
])('reads %j on a 12-hour clock', (text, times, isComplete) => {
  expect(parseTimeInput(text, true)).toEqual({ times, isComplete });
});
