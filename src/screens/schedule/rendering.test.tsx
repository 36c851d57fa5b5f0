import * as textModule from '../../components/ui/Text';
import { buildTournament } from '../../testing/fixtures';
import { press } from '../../testing/interactions';
import { serveSchedule } from '../../testing/scheduleApi';
import { TestApp } from '../../testing/testApp';

const renderText = jest.spyOn(textModule, 'Text');

it("renders no other event's row for a queued attendance", async () => {
  const app = new TestApp();
  serveSchedule(app.api, {
    tournaments: [buildTournament(), buildTournament({ id: 'other', title: 'Sunday Turbo' })],
  });
  app.api.stall('put', '/attendance');
  await app.launch();
  await press(/Friday Freezeout/);
  renderText.mockClear();

  await press("I'm coming", 'checkbox');

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).toContain('Friday Freezeout');
  expect(renderedTexts).not.toContain('Sunday Turbo');
});
