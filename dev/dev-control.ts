/** A switch of a fake. The dev panel stores its value and applies it again after a reload. */
export interface DevChoice {
  label: string;
  options: readonly string[];
  getValue(): string;
  setValue(value: string): void;
}

export interface DevAction {
  label: string;
  run(): void | Promise<void>;
}

export type DevControl = DevChoice | DevAction;

/** A feature's stand-ins, with the controls that the dev panel shows under `title`. */
export interface DevFeature<FeatureServices> {
  title: string;
  services: FeatureServices;
  controls: DevControl[];
}

/** Creates a switch that sets `fake[property]`. */
export function createChoice<Property extends string, Value extends string>(
  label: string,
  fake: Record<Property, Value>,
  property: Property,
  options: readonly Value[],
): DevChoice {
  return {
    label,
    options,
    getValue: () => fake[property],
    setValue(value) {
      fake[property] = value as Value;
    },
  };
}
