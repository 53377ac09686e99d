import { bundle } from '../bundle';
import { runCommand } from '../command';

runCommand(() => bundle('dev', ['web'], 'dev/dist'));
