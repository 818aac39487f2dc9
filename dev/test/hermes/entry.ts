import './newerBuiltIns';
import { workloads } from './workloads';

Object.assign(globalThis, { workloads });
