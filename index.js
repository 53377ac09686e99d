// First, because uuid needs the `crypto` that it adds on a phone.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { App } from './App';
import { bundledBank, bundledCourse } from './src/services/bundledContent';
import { deviceFile } from './src/services/database/deviceFile';
import { DATABASE_NAME, openRecords } from './src/services/records';
import { systemClock } from './src/services/systemClock';

const records = openRecords(deviceFile(DATABASE_NAME), systemClock);

registerRootComponent(() => (
  <App bank={bundledBank} course={bundledCourse} records={records} clock={systemClock} />
));
