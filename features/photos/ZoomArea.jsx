export { Zoomable as ZoomArea } from './Zoomable';
