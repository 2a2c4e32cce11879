import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm, useWatch } from 'react-hook-form';

export const formLibrary = { get, useHookForm: useForm, useWatch, zodResolver };
