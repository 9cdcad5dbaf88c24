import { resolve } from 'node:path';
import { exportWebApp } from './exportWebApp';

void exportWebApp(resolve('.'), resolve('dist/web')).then(() => console.log('Built dist/web'));
