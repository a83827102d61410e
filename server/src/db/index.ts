export {migrate} from './migrate';
export {openDatabase} from './openDatabase';
export {postgresSource} from './postgresSource';
