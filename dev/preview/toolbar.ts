import { NETWORK_MODES } from '../fakes/SimulatedNetwork';
import { NETWORK_MODE_KEY, readNetworkMode } from './networkMode';

const WIDTHS = ['1194', '834', '507', '390', '320'];

function bindSelect(
  id: string,
  values: readonly string[],
  initialValue: string,
  onChange: (value: string) => void,
): void {
  const select = document.getElementById(id) as HTMLSelectElement;
  values.forEach(value => select.add(new Option(value, value, false, value === initialValue)));
  select.addEventListener('change', () => onChange(select.value));
  onChange(initialValue);
}

bindSelect('network', NETWORK_MODES, readNetworkMode(), mode =>
  localStorage.setItem(NETWORK_MODE_KEY, mode),
);
bindSelect('width', WIDTHS, WIDTHS[0], width =>
  document.querySelector('iframe')?.setAttribute('width', width),
);
