const fullSize = {
  writingClientCount: 100,
  writesPerClientAndFault: 10,
  instanceKillCount: 4,
  mysqlRestartCount: 3,
  redisRestartCount: 3,
  stalledClientCount: 1000,
  reconnectingClientCount: 10_000,
};

const shortSize: typeof fullSize = {
  writingClientCount: 20,
  writesPerClientAndFault: 10,
  instanceKillCount: 1,
  mysqlRestartCount: 1,
  redisRestartCount: 1,
  stalledClientCount: 100,
  reconnectingClientCount: 300,
};

/** The short run is for busy machines, so it has no time limits other than the timeouts. */
export const isShortRun = process.env.FAULTS_SIZE === 'short';
export const size = isShortRun ? shortSize : fullSize;

/** Decides the writes, the order and moment of the faults, and which responses are dropped. */
export const seed = Number(process.env.FAULTS_SEED ?? 1);
if (!Number.isSafeInteger(seed)) throw new Error('FAULTS_SEED must be an integer.');
