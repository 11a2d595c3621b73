import { resolveExpoModules } from './expo-cli';

const MODULE_DIRECTORIES = ['audio-engine', 'background-task', 'ssdp'];

async function resolveLocalModules(platform: 'android' | 'apple') {
  return (await resolveExpoModules(platform)).filter(({ packageName }) => MODULE_DIRECTORIES.includes(packageName));
}

it('links the local modules on Android', async () => {
  const projects = (await resolveLocalModules('android')).flatMap((linkedModule) => linkedModule.projects ?? []);

  expect(projects.map(({ name, modules }) => [name, modules.map(({ classifier }) => classifier)])).toEqual([
    ['audio-engine', ['expo.modules.audioengine.AudioEngineModule', 'expo.modules.audioengine.CarBridgeModule']],
    [
      'background-task',
      ['expo.modules.backgroundtask.BackgroundTaskModule', 'expo.modules.backgroundtask.BackgroundTimerModule'],
    ],
    ['ssdp', ['expo.modules.ssdp.SsdpModule']],
  ]);
});

it('links the local modules on iOS', async () => {
  expect(await resolveLocalModules('apple')).toMatchObject([
    {
      modules: [{ class: 'AudioEngineModule' }, { class: 'CarBridgeModule' }],
      appDelegateSubscribers: ['AudioEngineAppDelegateSubscriber'],
    },
    { modules: [{ class: 'BackgroundTaskModule' }, { class: 'BackgroundTimerModule' }] },
    { modules: [{ class: 'SsdpModule' }] },
  ]);
});
