import '@fontsource-variable/figtree/wght.css';
import { render } from 'preact';

import type { FirebaseProject } from '../../src/platform/cloud/firebaseProject';
import './theme.css';
import './components.css';
import './hero.css';
import { Page } from './Page';

const { body } = document;
const project: FirebaseProject = JSON.parse(decodeURIComponent(body.dataset.project ?? ''));
const iconUrl = document.querySelector<HTMLLinkElement>('link[rel=icon]')?.href;
const root = body.appendChild(document.createElement('div'));
root.id = 'root';

render(<Page project={project} iconUrl={iconUrl} />, root);
