import { buildMessage } from '../testing/conversationFixtures';
import { insertMessage, joinHistories, mergeLatestPage } from './messageHistory';

const buildHistory = (sequences, hasOlder = false) => ({
  messages: sequences.map((sequence) => buildMessage(sequence)),
  hasOlder,
});
const buildPage = (sequences) => ({ messages: buildHistory(sequences).messages, hasMore: false });

test('a message that arrived during a fetch outlives its response', () => {
  expect(mergeLatestPage(buildHistory([1, 3]), buildPage([1, 2]))).toEqual(buildHistory([1, 2, 3]));
});

test('a fetch removes messages that the server has purged', () => {
  expect(mergeLatestPage(buildHistory([1, 2, 3]), buildPage([1, 3]))).toEqual(buildHistory([1, 3]));
});

test('a message that arrives out of order takes its position by sequence', () => {
  expect(insertMessage(buildHistory([1, 3]), buildMessage(2))).toEqual(buildHistory([1, 2, 3]));
});

test('overlapping histories are joined with no repeat', () => {
  expect(joinHistories(buildHistory([1, 2, 3]), buildHistory([3, 4], true))).toEqual(buildHistory([1, 2, 3, 4]));
});

test('histories that do not overlap leave the older messages to be fetched again', () => {
  expect(joinHistories(buildHistory([1, 2]), buildHistory([60], true))).toEqual(buildHistory([60], true));
});
