import 'leaflet/dist/leaflet.css';
import './viewer.css';

import { createRoot } from 'react-dom/client';

import { ViewerApp } from './components/ViewerApp';

createRoot(document.getElementById('root')!).render(<ViewerApp />);
