import { press } from './interactions';
import {
  buildPlacement,
  buildRankingRows,
  CURRENT_SEASON,
  serveResults,
  type PublishedResults,
} from './resultsApi';
import { TestApp } from './testApp';

/** The member is 4th of 62 this season, and was 2nd of 8 in the one before. */
export const typicalResults: PublishedResults = {
  placements: [buildPlacement()],
  seasons: [
    [CURRENT_SEASON, buildRankingRows(62, 4)],
    ['2025/26', buildRankingRows(8, 2)],
  ],
};

export async function navigateToResults(): Promise<void> {
  await press('Me', 'tab');
  await press('Results');
}

/** Launches the app with `results` published by the default club, and opens Results. */
export async function openResults(results = typicalResults, app = new TestApp()): Promise<TestApp> {
  serveResults(app.api, { oslo: results });
  await app.launch();
  await navigateToResults();
  return app;
}
