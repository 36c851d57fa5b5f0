/** @import { Schemas } from './api.js' */
import { callApi, listItems } from './api.js';
import { createListener, getClubId, getElement, renderOptions } from './dom.js';

/** @typedef {Schemas['Tournament']} Tournament */

const tickIntervalMs = 250;
const dateFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short' });

/** @type {Tournament | undefined} */
let selectedTournament;

export async function refreshClock() {
  /** @type {Tournament[]} */
  const tournaments = await listItems(`/clubs/${getClubId()}/tournaments`);
  selectedTournament = renderOptions(
    getElement('tournament', HTMLSelectElement),
    tournaments.filter(({ status }) => status !== 'cancelled'),
    ({ title, startsAt, status }) =>
      `${title} · ${dateFormat.format(new Date(startsAt))} · ${status}`,
  );
  renderClock();
}

/**
 * Returns where the clock stands now, continuing through the levels that have expired, or
 * undefined if the tournament is not under way.
 * @param {Tournament} tournament
 */
function projectClock({ status, clock, levels }) {
  if (!clock || !levels || (status !== 'running' && status !== 'paused')) return undefined;
  const isPaused = clock.pausedRemainingSec !== null;
  let elapsedSec = (Date.now() - Date.parse(clock.levelStartedAt)) / 1000;
  for (const level of levels.slice(clock.currentLevelIndex)) {
    const remainingSec = clock.pausedRemainingSec ?? Math.ceil(level.durationSec - elapsedSec);
    const isLastLevel = level === levels.at(-1);
    if (isPaused || remainingSec > 0 || isLastLevel) {
      return { level, remainingSec: Math.max(0, remainingSec), isPaused, isLastLevel };
    }
    elapsedSec -= level.durationSec;
  }
}

function renderClock() {
  const position = selectedTournament && projectClock(selectedTournament);
  const texts = { level: 'Not started', time: '--:--', blinds: '' };
  if (position) {
    const { level, remainingSec, isPaused } = position;
    const playedLevels = selectedTournament?.levels?.slice(0, level.index + 1) ?? [];
    const levelNumber = playedLevels.filter(({ kind }) => kind === 'level').length;
    const isBreak = level.kind === 'break';
    texts.level = `${isBreak ? 'Break' : `Level ${levelNumber}`}${isPaused ? ' · paused' : ''}`;
    texts.time = [Math.floor(remainingSec / 60), remainingSec % 60]
      .map((part) => String(part).padStart(2, '0'))
      .join(':');
    texts.blinds = isBreak ? (level.note ?? '') : `${level.smallBlind} / ${level.bigBlind}`;
  }
  for (const [name, text] of Object.entries(texts)) {
    getElement(`clock-${name}`, HTMLElement).textContent = text;
  }

  const enabledButtons = {
    start: selectedTournament?.levels?.length && !position,
    pause: position && !position.isPaused,
    resume: position?.isPaused,
    advance: position && !position.isLastLevel,
    finish: position,
  };
  for (const [name, isEnabled] of Object.entries(enabledButtons)) {
    getElement(`clock-${name}`, HTMLButtonElement).disabled = !isEnabled;
  }
}

/**
 * @param {Tournament} tournament
 * @param {{levelIndex: number, elapsedSec?: number, pausedRemainingSec?: number}} state
 */
function putClock({ id, clock }, { levelIndex, elapsedSec = 0, pausedRemainingSec }) {
  const now = Date.now();
  return callApi('PUT', `/tournaments/${id}/clock`, {
    ...clock,
    currentLevelIndex: levelIndex,
    levelStartedAt: new Date(now - elapsedSec * 1000),
    pausedRemainingSec,
    updatedAt: new Date(now),
  });
}

/**
 * @param {Tournament} tournament
 * @param {Tournament['status']} status
 */
function putStatus(tournament, status) {
  return callApi('PUT', `/tournaments/${tournament.id}`, { ...tournament, status });
}

/**
 * Runs action when a button that needs a started clock is clicked.
 * @param {string} buttonId
 * @param {string} notice
 * @param {(tournament: Tournament, position: NonNullable<ReturnType<typeof projectClock>>) => Promise<unknown>} action
 */
function handleControl(buttonId, notice, action) {
  getElement(buttonId, HTMLButtonElement).onclick = createListener(async () => {
    const position = selectedTournament && projectClock(selectedTournament);
    if (!selectedTournament || !position) throw new Error('The clock has not started');
    await action(selectedTournament, position);
    return notice;
  });
}

getElement('clock-start', HTMLButtonElement).onclick = createListener(async () => {
  const tournament = selectedTournament;
  if (!tournament) throw new Error('No tournament is selected');
  await putStatus(tournament, 'running');
  await putClock(tournament, { levelIndex: 0 });
  return 'Clock started';
});

handleControl('clock-pause', 'Clock paused', (tournament, { level, remainingSec }) =>
  putClock(tournament, {
    levelIndex: level.index,
    elapsedSec: level.durationSec - remainingSec,
    pausedRemainingSec: remainingSec,
  }),
);

handleControl('clock-resume', 'Clock resumed', (tournament, { level, remainingSec }) =>
  putClock(tournament, { levelIndex: level.index, elapsedSec: level.durationSec - remainingSec }),
);

handleControl('clock-advance', 'Next level started', (tournament, { level }) =>
  putClock(tournament, { levelIndex: level.index + 1 }),
);

handleControl('clock-finish', 'Tournament finished', (tournament) =>
  putStatus(tournament, 'finished'),
);

setInterval(renderClock, tickIntervalMs);
