import {computed} from 'mobx';

/** A computed that keeps its value while no screen observes it, for long lists. */
export const retainedComputed = computed({keepAlive: true});
