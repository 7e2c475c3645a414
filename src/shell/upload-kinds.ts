// Screens load only when they are opened, and a stored upload is sent only once its module has registered its kind.
import '@/account/hooks/useAccount';
import '@/alerts/alert-uploads';
import '@/feedback/hooks/useFeedback';
import '@/ratings/rating-uploads';
import '@/sessions/session-uploads';
import '@/spots/sync/spot-sync';
import '@/subscription/receipt-upload';
