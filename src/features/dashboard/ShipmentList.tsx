export { DraggableShipmentList as ShipmentList } from './DraggableShipmentList';
