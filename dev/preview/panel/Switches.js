import {useSyncExternalStore} from 'react';
import {isSwitchOn, setSwitch, subscribeToSwitches} from '../switches.js';

const Switch = ({name, label}) => {
  const isOn = useSyncExternalStore(subscribeToSwitches, () =>
    isSwitchOn(name),
  );

  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={({target}) => setSwitch(name, target.checked)}
      />
    </label>
  );
};

export const Switches = () => (
  <section>
    <h2>Phone</h2>
    <Switch name="offline" label="Offline" />
    <Switch name="denyPhotos" label="Deny photo access" />
  </section>
);
