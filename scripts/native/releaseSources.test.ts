import { findDevelopmentSources } from './releaseSources';

function checkModule(relativePath, content = '') {
  return findDevelopmentSources(
    { sources: [`/app/${relativePath}`], sourcesContent: [content] },
    '/app',
  );
}

it('reports a module from dev/', () => {
  expect(checkModule('dev/fakes/fakeBilling.ts')).toEqual([
    'dev/fakes/fakeBilling.ts is development code',
  ]);
});

it.each(['127.0.0.1', 'localhost', 'demo-sternlight', 'sternlight.test'])(
  'reports an app module that contains %s',
  value => {
    expect(checkModule('src/api/firebase.ts', `const host = '${value}';`)).toEqual([
      `src/api/firebase.ts contains "${value}"`,
    ]);
  },
);

it('accepts a library that mentions localhost', () => {
  expect(checkModule('node_modules/firebase/auth.js', "'http://localhost'")).toEqual([]);
});
