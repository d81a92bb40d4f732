import { APP_ACTIONS, DEVICE_ACTIONS, testAccount } from './phoneActions';
import { SERVER_ACTIONS } from './serverActions';

const ACTIONS = { ...SERVER_ACTIONS, ...DEVICE_ACTIONS, ...APP_ACTIONS };
// Exchange reports whole seconds, so closer actions have no defined order.
const ACTION_INTERVAL_MS = 2500;

function startAction(simulation, action) {
  return ACTIONS[action.type](simulation, action);
}

async function runAction(simulation, { action, callFault }) {
  const { phone, clock, emit } = simulation;
  clock.avoidSlotBoundary();
  const { hasCrashed } = await phone.runOperation(
    () => startAction(simulation, action),
    { callFault },
  );
  if (hasCrashed) {
    await phone.runOperation(() => startAction(simulation, action));
  }
  emit('actionEnd', action);
  clock.advanceTime(ACTION_INTERVAL_MS);
}

export async function runSignIn(simulation, signIn) {
  await testAccount(simulation);
  await runAction(simulation, signIn);
}

/** Applies the network conditions of one check. Returns a function that removes them. */
function disturbNetwork({ server, clock }, check) {
  const { latencyMs, pageSize, serverFault } = check;
  let requestIndex = 0;
  server.setPageSizeLimit(pageSize);
  const unsubscribe = server.onRequest(() => {
    clock.advanceTime(latencyMs);
    if (requestIndex === serverFault?.firstRequestIndex) {
      server.setFault(serverFault.name);
    }
    requestIndex += 1;
  });
  return () => {
    unsubscribe();
    server.setFault(null);
  };
}

function canRunAction({ user }, action) {
  return user.isSignedIn || !APP_ACTIONS[action.type];
}

async function runCheck(simulation, check) {
  const { phone, clock, emit, countEvent } = simulation;
  const { trigger, callFault, concurrent } = check;
  let startedAction = null;

  function startConcurrentAction() {
    // The screens report an adapter error in the user's own action.
    if (
      canRunAction(simulation, concurrent.action) &&
      callFault?.type !== 'error'
    ) {
      startedAction = concurrent.action;
      countEvent(
        startedAction.type === 'signOut'
          ? 'signOutsDuringCheck'
          : 'otherActionsDuringCheck',
      );
      startAction(simulation, startedAction);
    }
  }

  clock.avoidSlotBoundary();
  if (check.isNewProcess) {
    phone.restartProcess();
  }
  emit('checkStart');
  const restoreNetwork = disturbNetwork(simulation, check);
  const { hasCrashed, result: outcome } = await phone.runOperation(
    services => services.runBackgroundCheck({ trigger }),
    {
      callFault,
      concurrent: { call: concurrent?.call, run: startConcurrentAction },
    },
  );
  restoreNetwork();

  if (!hasCrashed) {
    countEvent(`${outcome.result}Checks`);
    emit('checkEnd', { check, outcome, concurrentAction: startedAction });
  } else if (APP_ACTIONS[startedAction?.type]) {
    await runAction(simulation, { action: startedAction });
  }
  clock.advanceTime(ACTION_INTERVAL_MS);
}

/** Runs the actions of one step of a scenario, and then its check. */
export async function runStep(simulation, { signIn, actions, check }) {
  const { device, phone, user, oracles } = simulation;
  device.alertScheduler.fireDueAlerts();
  if (signIn && (!user.isSignedIn || oracles.signIn.isAccountAlertShown())) {
    await runSignIn(simulation, signIn);
  }
  for (const entry of actions) {
    if (canRunAction(simulation, entry.action)) {
      await runAction(simulation, entry);
    }
  }
  // A process with screens runs a check when the network returns.
  await phone.runOperation(() =>
    device.networkMonitor.setOnline(!check.isOffline),
  );
  for (let index = 0; index < check.repeatCount; index += 1) {
    await runCheck(simulation, {
      ...check,
      concurrent: index === 0 ? check.concurrent : null,
    });
  }
}
