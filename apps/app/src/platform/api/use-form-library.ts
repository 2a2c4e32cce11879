import { formLibrary } from './form-library';

export const useFormLibrary = () => formLibrary;
