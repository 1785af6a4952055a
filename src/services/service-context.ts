import type { Adapters } from '../ports/adapters';
import type { Connection } from '../storage/connection';

/** The dependencies that every service factory receives. */
export interface ServiceContext {
  adapters: Adapters;
  connection: Connection;
}
