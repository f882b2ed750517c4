import type { Credentials } from '@stopfolio/core/account/accountSchemas';
import { setTimeout as sleep } from 'node:timers/promises';
import { PhoneDevice } from './PhoneDevice';
import type { ViewNode } from './ViewTree';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 20;

export async function waitForText(phone: PhoneDevice, text: string | RegExp): Promise<void> {
  const matchesText = (content: string): boolean =>
    typeof text === 'string' ? content.includes(text) : text.test(content);
  await waitForResult(phone, `text (${text})`, () => matchesText(phone.views.readText()));
}

/** Touches the topmost enabled control whose label, or whose first text, is `name`. */
export async function tapControl(phone: PhoneDevice, name: string | RegExp): Promise<void> {
  const view = await findView(
    phone,
    name,
    ({ props }) =>
      props.accessible &&
      !props.accessibilityState?.disabled &&
      (props.role ?? props.accessibilityRole ?? 'heading') !== 'heading',
  );
  const touch = {
    identifier: 0,
    pageX: 0,
    pageY: 0,
    target: view.family.tag,
    timestamp: performance.now(),
  };
  phone.views.dispatchEvent(view, 'topTouchStart', {
    ...touch,
    touches: [touch],
    changedTouches: [touch],
  });
  phone.views.dispatchEvent(view, 'topTouchEnd', {
    ...touch,
    touches: [],
    changedTouches: [touch],
  });
  await sleep(POLL_INTERVAL_MS);
}

export async function typeText(phone: PhoneDevice, label: string, text: string): Promise<void> {
  const view = await findView(phone, label, ({ family }) => family.name.includes('TextInput'));
  phone.views.dispatchEvent(view, 'topChange', {
    text,
    eventCount: view.props.mostRecentEventCount + 1,
  });
  await sleep(POLL_INTERVAL_MS);
}

/** From Settings; ends with everything uploaded. */
export async function registerPhone(
  phone: PhoneDevice,
  { email, password }: Credentials,
): Promise<void> {
  await tapControl(phone, 'Turn on sync');
  await typeText(phone, 'Email', email);
  await typeText(phone, 'Password', password);
  await tapControl(phone, 'Create account');
  await tapControl(phone, 'I’ve saved it');
  await waitForText(phone, 'Up to date');
}

function findView(
  phone: PhoneDevice,
  name: string | RegExp,
  isCandidate: (view: ViewNode) => boolean,
): Promise<ViewNode> {
  const hasName = (view: ViewNode): boolean => {
    const label = view.props.accessibilityLabel ?? phone.views.readText([view]).split('\n')[0];
    return typeof name === 'string' ? label === name : name.test(label);
  };
  return waitForResult(phone, `a view named (${name})`, () =>
    phone.views.listViews().filter(isCandidate).filter(hasName).at(-1),
  );
}

async function waitForResult<Result>(
  phone: PhoneDevice,
  description: string,
  getResult: () => Result | undefined,
): Promise<Result> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs && phone.errorMessages.length === 0) {
    const result = getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  const screenText = phone.views.readText().replaceAll('\n', ' | ');
  throw new Error(
    [`${description} did not appear on the screen (${screenText})`, ...phone.errorMessages].join(
      '\n',
    ),
  );
}
