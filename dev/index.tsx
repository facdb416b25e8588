// Entry point of the browser preview.
import { registerRootComponent } from 'expo';

import { App } from '../App';
import { loadPreviewFonts } from './previewFonts';
import { createPreviewServices } from './services/createPreviewServices';

const services = createPreviewServices();
window.udaya = services;

void loadPreviewFonts().then(() => {
  registerRootComponent(() => <App services={services} />);
});
