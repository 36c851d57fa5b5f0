import type { NewsPost, Poll } from '../lib/api/types';
import { ProblemResponse, type FakeApi } from './fakeApi';
import { paginate } from './paginate';

export function buildPoll(overrides: Partial<Poll> = {}): Poll {
  return {
    id: 'poll-1',
    postId: 'post-1',
    question: 'Which night suits you best?',
    options: ['Friday', 'Saturday', 'Sunday'],
    closesAt: null,
    myOptionIndex: null,
    voteCounts: [17, 10, 3],
    ...overrides,
  };
}

export function buildPost(overrides: Partial<NewsPost> = {}): NewsPost {
  return {
    id: 'post-1',
    clubId: 'oslo',
    title: 'Season final',
    body: 'The top eight play in March.',
    imageUrl: null,
    publishedAt: '2027-01-12T16:05:00.000Z',
    poll: null,
    ...overrides,
  };
}

/** Returns posts titled "Post 1" to "Post `count`", in that order. */
export function buildPosts(count: number, overrides: Partial<NewsPost> = {}): NewsPost[] {
  return Array.from({ length: count }, (_, index) =>
    buildPost({ id: `post-${index + 1}`, title: `Post ${index + 1}`, ...overrides }),
  );
}

function isClosed({ closesAt }: Poll): boolean {
  return closesAt !== null && Date.parse(closesAt) <= Date.now();
}

function withholdCounts(poll: Poll): Poll {
  return poll.myOptionIndex === null && !isClosed(poll) ? { ...poll, voteCounts: null } : poll;
}

/** Serves `posts`, newest first, and applies votes to their polls. */
export function serveNews(api: FakeApi, posts: NewsPost[]): void {
  api.handle('get', '/clubs/{id}/news', ({ id, query }) => {
    const clubPosts = posts
      .filter(({ clubId }) => clubId === id)
      .map((post) => ({ ...post, poll: post.poll && withholdCounts(post.poll) }));
    return paginate(clubPosts, query.cursor);
  });
  api.handle('put', '/polls/{id}/vote', ({ id, body: { optionIndex } }) => {
    const poll = posts.find((post) => post.poll?.id === id)?.poll;
    if (!poll?.voteCounts) throw new ProblemResponse(404, 'not_found');
    if (isClosed(poll)) throw new ProblemResponse(410, 'poll_closed');
    poll.voteCounts = poll.voteCounts.map(
      (count, index) =>
        count + Number(index === optionIndex) - Number(index === poll.myOptionIndex),
    );
    poll.myOptionIndex = optionIndex;
    return poll;
  });
}
