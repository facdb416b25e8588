// Entry point of the browser preview.
import { registerRootComponent } from 'expo';

import { App } from '../App';
import { addDebugTools } from './debug/addDebugTools';
import { loadPreviewFonts } from './previewFonts';
import { createPreviewServices } from './services/createPreviewServices';

const previewServices = createPreviewServices();
const services = addDebugTools(previewServices, previewServices.billing);
window.udaya = services;

void loadPreviewFonts().then(() => {
  registerRootComponent(() => <App services={services} />);
});
