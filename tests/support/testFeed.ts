import { startFeedServer, type FeedBody, type FeedServer } from '../../dev/feeds/feedServer';

/** Serves `bodies` by path on loopback. They and `requestedPaths` are emptied after each test. */
export function setUpTestFeed() {
  const bodies = new Map<string, FeedBody>();
  const requestedPaths: string[] = [];
  let server: FeedServer;

  beforeAll(async () => {
    server = await startFeedServer(path => {
      requestedPaths.push(path);
      return bodies.get(path);
    });
  });
  afterEach(() => {
    bodies.clear();
    requestedPaths.length = 0;
  });
  afterAll(() => server.close());

  return { bodies, requestedPaths, getUrl: (path: string) => `${server.origin}${path}` };
}
