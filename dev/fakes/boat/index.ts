export { BoatControls } from './BoatControls';
export { addSimulatedBoat } from './simulated-location';
