export { FeedbackCard } from './FeedbackCard';
export { GradeBadge } from './GradeBadge';
export { ScoreBar } from './ScoreBar';
