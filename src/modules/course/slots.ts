import { TOPICS } from '../bank';
import type { TopicId } from '../bank';

const LAST_SLOT: Record<TopicId, number> = {
  theory: 5,
  distribution: 10,
  equipment: 18,
  installation: 23,
  inspection: 27,
  law: 30,
  diagram: 50,
};

/** The topic that every real paper asks at a question number. */
export const topicOfSlot = (number: number) => TOPICS.find(topic => number <= LAST_SLOT[topic]);
