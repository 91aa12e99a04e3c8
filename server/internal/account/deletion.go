package account

import "context"

func (s *Service) PurgeAccounts(ctx context.Context) error { return nil }
