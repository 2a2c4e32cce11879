export { useLive } from '../live/use-live';
export { refresh } from './cache';
export { call, type PickedFile } from './call';
export { useForm, type ApiForm } from './use-form';
export { useList, useRead } from './use-read';
export { useWrite } from './use-write';
