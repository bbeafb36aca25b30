import './handler.js';
