import { namesOf } from './app';

export const eventNames = () => namesOf('button', /, [A-Z][a-z]+day, (\d|all day)/);
