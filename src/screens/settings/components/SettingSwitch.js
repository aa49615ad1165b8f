import {SwitchControl} from '~components';
import {useLocalValue} from '~hooks/forms/useLocalValue';
import {useAsyncPress} from '~hooks/useAsyncPress';

/** Moves at once and calls `onSave(isOn)`. If that fails, it moves back and a toast says why. */
export const SettingSwitch = ({value, onSave, ...switchProps}) => {
  const [isOn, setIsOn] = useLocalValue(value);
  const {handlePress} = useAsyncPress(async () => {
    setIsOn(!isOn);
    try {
      await onSave(!isOn);
    } catch (error) {
      setIsOn(isOn);
      throw error;
    }
  });

  return <SwitchControl {...switchProps} value={isOn} onChange={handlePress} />;
};
