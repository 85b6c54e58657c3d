import { createFunctions } from '../../functions/src/createFunctions';
import { createDevDependencies } from './devDependencies';

module.exports = createFunctions(createDevDependencies());
