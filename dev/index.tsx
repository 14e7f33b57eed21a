import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';

import { SimulatorLayout } from './panel/SimulatorLayout';
import { type Simulator, startSimulator } from './simulator/simulator';
import { App } from '../src/App';

const pendingSimulator = startSimulator();

function DevApp(): ReactNode {
  const [simulator, setSimulator] = useState<Simulator | null>(null);

  useEffect(() => {
    void pendingSimulator.then((startedSimulator) => {
      globalThis.simulator = startedSimulator;
      setSimulator(startedSimulator);
    });
  }, []);

  if (!simulator) return null;
  const app = <App services={simulator.services} />;
  return simulator.hasPanel ? <SimulatorLayout simulator={simulator}>{app}</SimulatorLayout> : app;
}

registerRootComponent(DevApp);
