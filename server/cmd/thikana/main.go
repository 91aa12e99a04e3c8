// Command thikana is the production server and the operator's tool.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	"text/tabwriter"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/config"
	"thikana/server/internal/database"
	"thikana/server/internal/logging"
)

const exitUsage = 2

// invocation is what a command runs with. It has one argument for each of the command's parameters.
type invocation struct {
	config    config.Config
	pool      *pgxpool.Pool
	arguments []string
}

type command struct {
	name       string
	parameters []string
	summary    string
	run        func(context.Context, invocation) error
}

var commands = []command{
	{"serve", nil, "Serve the API and run the background jobs", serveAPI},
	{"list-reports", nil, "List the open reports, grouped by listing", withOperator(listReports)},
	{"dismiss-reports", []string{"LISTING_ID"}, "Close a listing's open reports", withOperator(dismissReports)},
	{"remove-listing", []string{"LISTING_ID", `"REASON"`}, "Remove a listing permanently, and tell its owner why", withOperator(removeListing)},
	{"suspend-user", []string{"USER_ID|EMAIL", `"REASON"`}, "Sign a user out, pause their listings, and tell them why", withOperator(suspendUser)},
	{"restore-user", []string{"USER_ID|EMAIL"}, "Let a suspended user sign in again", withOperator(restoreUser)},
}

func main() {
	arguments := os.Args[1:]
	if len(arguments) == 1 && slices.Contains([]string{"help", "-h", "--help"}, arguments[0]) {
		fmt.Print(formatUsage())
		return
	}
	index := slices.IndexFunc(commands, func(candidate command) bool {
		return len(arguments) == 1+len(candidate.parameters) && arguments[0] == candidate.name
	})
	if index < 0 || slices.ContainsFunc(arguments, func(argument string) bool { return strings.TrimSpace(argument) == "" }) {
		fmt.Fprint(os.Stderr, formatUsage())
		os.Exit(exitUsage)
	}

	slog.SetDefault(logging.NewLogger(os.Stderr))
	if err := runCommand(commands[index], arguments[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "thikana:", err)
		os.Exit(1)
	}
}

func runCommand(selected command, arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return selected.run(ctx, invocation{config: settings, pool: pool, arguments: arguments})
}

func formatUsage() string {
	var usage strings.Builder
	table := tabwriter.NewWriter(&usage, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "Usage (settings come from the environment):")
	for _, command := range commands {
		fmt.Fprintf(table, "  thikana %s %s\t%s\n", command.name, strings.Join(command.parameters, " "), command.summary)
	}
	table.Flush()
	return usage.String()
}
