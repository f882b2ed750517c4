import { App } from '../../App';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeAdapters } from '@stopfolio/dev/fakes/createFakeAdapters';
import { addDevAdapters } from '@stopfolio/dev/panel/addDevAdapters';
import { DevPanel } from '@stopfolio/dev/panel/DevPanel';

test('the tab offers Pro, and says so once it is granted', async () => {
  render(
    <App adapters={addDevAdapters(await createFakeAdapters())}>
      <DevPanel />
    </App>,
  );
  fireEvent.press(await screen.findByText(/Try Pro/));
  fireEvent.press(await screen.findByText('Grant Pro'));
  expect(await screen.findByText('DEV · Pro is on', { includeHiddenElements: true })).toBeTruthy();
});
