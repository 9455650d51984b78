import firebaseConfig from '../firebase.app.json';
import { validateFirebaseConfig } from '../src/platform/native/validateFirebaseConfig';
import { runScript } from './runScript';

// Gradle and Xcode run this in every release build.
runScript(() => validateFirebaseConfig(firebaseConfig));
