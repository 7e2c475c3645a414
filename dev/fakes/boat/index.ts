export { BoatControls } from './BoatControls';
export { LockScreen } from './LockScreen';
export { addSimulatedBoat } from './simulated-location';
