import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { createPreviewServices } from './createPreviewServices';
import { seedSampleJournal } from './sampleJournal';

const query = new URLSearchParams(location.search);
const services = createPreviewServices({
  alertPermission: query.get('notifications') === 'denied' ? 'denied' : 'granted',
});

if (query.get('journal') === 'sample') {
  await seedSampleJournal(services.storage);
}

// A phone has its fonts from the start.
await Promise.all([...document.fonts].map(font => font.load()));

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(<App services={services} />);
