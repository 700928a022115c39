/** The shared clock, as a class so that it can be injected. No rule reads the time elsewhere. */
export abstract class Clock {
  abstract now(): number;
}
